export const elevation = {
  card: { boxShadow: "0 4px 14px rgba(27, 21, 48, 0.06)" },
  overlay: { boxShadow: "0 8px 28px rgba(15, 10, 40, 0.24)" },
} as const;
