export interface Look {
  skin: string;
  hair: string;
  hairdo: "short" | "bun" | "long" | "afro" | "beanie" | "hat" | "towel";
  top: string;
  trousers: string;
  beard?: boolean;
  bareArms?: boolean;
}

/** The regulars, who turn up in one scene after another. */
export const CAST = {
  ada: { skin: "#A8653F", hair: "#24132B", hairdo: "afro", top: "#FFC845", trousers: "#33307A" },
  bea: { skin: "#F2B691", hair: "#B5432A", hairdo: "bun", top: "#22B5A5", trousers: "#2B2A5E" },
  cal: {
    skin: "#DE9B6D",
    hair: "#2E1A26",
    hairdo: "short",
    top: "#F2603F",
    trousers: "#27406E",
    beard: true,
  },
  dev: { skin: "#855033", hair: "#1C1024", hairdo: "hat", top: "#F7EBD8", trousers: "#2A2050" },
  emi: { skin: "#F5C7A0", hair: "#1F1533", hairdo: "long", top: "#F0558C", trousers: "#3B3490" },
  fin: { skin: "#EDB08A", hair: "#6B3A25", hairdo: "beanie", top: "#6F5BEA", trousers: "#243357" },
} satisfies Record<string, Look>;

export function silhouette({ hairdo }: Look, colour: string): Look {
  return { skin: colour, hair: colour, hairdo, top: colour, trousers: colour };
}
