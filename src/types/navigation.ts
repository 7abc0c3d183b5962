import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignInReason = 'read-on' | 'add-book' | 'save-word' | 'sentence' | 'import' | 'premium';
export type PaywallReason = 'words' | 'sentences' | 'import' | 'settings';
export type LegalTopic = 'terms' | 'privacy';

export type TabParams = {
  Library: undefined;
  /** A new `finishedBookId` resets the search and filters. */
  Catalog: { finishedBookId: string } | undefined;
  Words: undefined;
  Settings: undefined;
};

export type RootParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  BookDetail: { bookId: string };
  /** `place` opens there instead of at the stored position. */
  Reader: { bookId: string; place?: number };
  /** Practice leaves the schedule alone. A null `bookId` takes words from every book. */
  Review: { practice: { bookId: string | null } } | undefined;
  EditWord: { lemma: string };
  Progress: undefined;
  VocabularyCheck: undefined;
  SignInPrompt: { reason: SignInReason };
  Paywall: { reason: PaywallReason };
  About: undefined;
  Legal: { topic: LegalTopic };
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;
