import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Conversation } from '../screens/Conversation';
import { CreateGroup } from '../screens/CreateGroup';
import { GroupHome } from '../screens/GroupHome';
import { GroupSettings } from '../screens/GroupSettings';
import { History } from '../screens/History';
import { Invite } from '../screens/Invite';
import { JoinGroup } from '../screens/JoinGroup';
import { Members } from '../screens/Members';
import { Settings } from '../screens/Settings';
import { StudyItem } from '../screens/StudyItem';
import { Today } from '../screens/Today';
import { RequireGroup } from './RequireGroup';

export const Stack = createNativeStackNavigator({
  // Each screen draws its own header, which grows with the reader's text size.
  screenOptions: { headerShown: false },
  screens: { Today, StudyItem, CreateGroup, JoinGroup, History, Settings },
  groups: {
    InGroup: {
      screenLayout: ({ route, children }) => (
        <RequireGroup groupId={(route.params as { groupId: string }).groupId}>{children}</RequireGroup>
      ),
      screens: { GroupHome, Conversation, Members, Invite, GroupSettings },
    },
  },
});

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof Stack> {}
  }
}
