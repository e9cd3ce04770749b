import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useSettings } from '@/hooks/useSettings';
import { AboutScreen } from '@/screens/About/AboutScreen';
import { ExportScreen } from '@/screens/Export/ExportScreen';
import { FieldEditorScreen } from '@/screens/FieldEditor/FieldEditorScreen';
import { FormBuilderScreen } from '@/screens/FormBuilder/FormBuilderScreen';
import { FormPreviewScreen } from '@/screens/FormPreview/FormPreviewScreen';
import { GuideScreen } from '@/screens/Guide/GuideScreen';
import { IntegrityCheckScreen } from '@/screens/IntegrityCheck/IntegrityCheckScreen';
import { IntroductionScreen } from '@/screens/Introduction/IntroductionScreen';
import { ProgressReportScreen } from '@/screens/ProgressReport/ProgressReportScreen';
import { RegistrationDetailScreen } from '@/screens/RegistrationDetail/RegistrationDetailScreen';
import { RegistrationFlowScreen } from '@/screens/RegistrationFlow/RegistrationFlowScreen';
import { SignInScreen } from '@/screens/SignIn/SignInScreen';
import { TreeDetailScreen } from '@/screens/TreeDetail/TreeDetailScreen';
import { UploadsScreen } from '@/screens/Uploads/UploadsScreen';
import { UserSpeciesScreen } from '@/screens/UserSpecies/UserSpeciesScreen';
import { VisitScreen } from '@/screens/Visit/VisitScreen';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { hasSeenIntroduction } = useSettings();
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      detachInactiveScreens={false}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
        cardStyle: { flex: 1 },
      }}
    >
      {hasSeenIntroduction ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="RegistrationDetail" component={RegistrationDetailScreen} />
          <Stack.Screen name="TreeDetail" component={TreeDetailScreen} />
          <Stack.Screen name="ProgressReport" component={ProgressReportScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Uploads" component={UploadsScreen} />
          <Stack.Screen name="FormPreview" component={FormPreviewScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="IntegrityCheck" component={IntegrityCheckScreen} />
          <Stack.Screen name="UserSpecies" component={UserSpeciesScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Guide" component={GuideScreen} />
          {/* In an editor, a swipe from the edge is a drag, not a way back. */}
          <Stack.Group screenOptions={{ gestureEnabled: false }}>
            <Stack.Screen name="RegistrationFlow" component={RegistrationFlowScreen} />
            <Stack.Screen name="Visit" component={VisitScreen} />
            <Stack.Screen name="FormBuilder" component={FormBuilderScreen} />
            <Stack.Screen name="FieldEditor" component={FieldEditorScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Introduction" component={IntroductionScreen} />
      )}
    </Stack.Navigator>
  );
}
