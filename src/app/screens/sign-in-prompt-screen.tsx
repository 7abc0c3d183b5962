export function SignInPromptScreen() {
  return null;
}
