/** No share sheet can hand anything to a web page. */
export function watchShares(_onShare: (text: string) => void): () => void {
  return () => {};
}
