import { useEffect, useState } from "react";

/** True once `condition` has held for `duration` milliseconds without a break. */
export function useHasLasted(condition: boolean, duration: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  if (hasLasted && !condition) setHasLasted(false);

  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setHasLasted(true), duration);
    return () => clearTimeout(timer);
  }, [condition, duration]);

  return hasLasted;
}
