export function WordsScreen() {
  return null;
}
