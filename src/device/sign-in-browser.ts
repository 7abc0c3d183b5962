import type { SignInBrowser } from '@/types/sign-in';

export const phoneSignInBrowser: SignInBrowser = {};
