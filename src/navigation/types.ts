import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { FlowStep } from '@/domain/draft/flowSteps';

export type TabParamList = {
  Map: undefined;
  Registrations: undefined;
  Species: undefined;
  Menu: undefined;
};

export type RootStackParamList = {
  Introduction: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without `registrationId` it starts a registration; with it, it resumes or edits one. */
  RegistrationFlow: { registrationId?: string; step?: FlowStep; treeId?: string } | undefined;
  RegistrationDetail: { registrationId: string };
  TreeDetail: { registrationId: string; plantLocationId: string };
  Visit: { registrationId: string; plantLocationId?: string };
  ProgressReport: undefined;
  SignIn: undefined;
  Uploads: undefined;
  FormBuilder: { tab: 'asked' | 'static' } | undefined;
  FieldEditor: { fieldId?: string; page?: number; isStatic?: boolean };
  FormPreview: undefined;
  Export: { registrationId?: string } | undefined;
  IntegrityCheck: { registrationId?: string } | undefined;
  UserSpecies: { userSpeciesId: string };
  About: undefined;
  Guide: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // React Navigation reads this namespace to type `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
