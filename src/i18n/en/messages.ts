export const messages = {
  send: "Send",
  length: "{{length, number}} of {{limit, number}} characters",
  tooLong: "That's {{length, number}} characters. Use at most {{limit, number}}.",
} as const;
