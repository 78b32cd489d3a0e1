import { pointAdminAtEmulators, portShift } from "../../dev/addresses";
import { portsShiftedBy } from "../../dev/ports";

export { functionUrl, urlOf } from "../../dev/addresses";

/** The ports of the stack under test. `npm test` starts it and sets the shift. */
export const ports = portsShiftedBy(portShift());

pointAdminAtEmulators();
