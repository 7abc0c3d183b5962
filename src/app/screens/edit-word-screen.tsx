export function EditWordScreen() {
  return null;
}
