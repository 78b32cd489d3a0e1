/** Returns [0, 1, …, count - 1]. */
export const createRange = (count) => Array.from({ length: count }, (_, index) => index);
