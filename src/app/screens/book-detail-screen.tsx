export function BookDetailScreen() {
  return null;
}
