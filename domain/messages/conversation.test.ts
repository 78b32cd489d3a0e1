import { isUnread, READ_MARKERS_FOLLOWED, readUntilIn, withMessages } from "./conversation";

const message = (senderId, clientId, sentAt) => ({ senderId, clientId, sentAt, text: "Olá" });

test("a message that was written twice shows once, where it first arrived", () => {
  const thread = [message("sam", "a", 3), message("host", "b", 2), message("sam", "a", 1)];
  const unsent = [message("sam", "a", 0), message("sam", "c", 9)];
  expect(withMessages(thread, unsent).map(({ sentAt }) => sentAt)).toEqual([9, 2, 1]);
});

test("reusing the other party's message id hides nothing", () => {
  expect(withMessages([message("host", "a", 2), message("sam", "a", 1)], [])).toHaveLength(2);
});

test("only the other party's newer message is unread", () => {
  const conversation = { lastMessageAt: 5, lastMessage: { senderId: "host" } };
  expect(isUnread(conversation, "sam", 4)).toBe(true);
  expect(isUnread(conversation, "sam", 5)).toBe(false);
  expect(isUnread(conversation, "host", 0)).toBe(false);
});

test("a thread older than every marker that is followed counts as read", () => {
  const markers = Array.from({ length: READ_MARKERS_FOLLOWED }, (_, index) => ({
    id: `${index}`,
    readUntil: 100 + index,
  }));
  expect(readUntilIn(markers, "7")).toBe(107);
  expect(readUntilIn(markers, "unmarked")).toBe(100);
  expect(readUntilIn(markers.slice(1), "unmarked")).toBe(0);
});
