import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The entity that a thread scrolls to and highlights when it opens. */
export interface ThreadTarget {
  collection: string;
  id: string;
}

/** Props of the document, spreadsheet, task list and chat screens. */
export interface ThreadContentProps {
  threadId: string;
  target?: ThreadTarget;
}

export type TabParamList = {
  Inbox: undefined;
  MyTasks: undefined;
  Contacts: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Thread: { threadId: string; target?: ThreadTarget };
  EmbeddedSheet: { threadId: string; sheetId: string; target?: ThreadTarget };
  History: { threadId: string };
  Members: { threadId: string };
  NewChat: undefined;
  Import: undefined;
  ImportContacts: undefined;
  Trash: undefined;
  DeleteData: undefined;
  EditProfile: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  // React Navigation types useNavigation() through this global interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
