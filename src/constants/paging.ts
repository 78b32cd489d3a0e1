/** How many items a live list shows until the user scrolls for more. */
export const FIRST_PAGE = 30;
