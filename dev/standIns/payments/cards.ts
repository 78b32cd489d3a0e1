export const TEST_CARDS = [
  { number: "4242424242424242", summary: "pays" },
  { number: "4000000000000002", summary: "is declined" },
] as const;

export const [{ number: PAYING_CARD }, { number: DECLINED_CARD }] = TEST_CARDS;
