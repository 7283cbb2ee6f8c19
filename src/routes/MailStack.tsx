import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useEffect } from 'react';

import { FoldersPane } from '../containers/Folders/FoldersPane';
import { MessageDetailPane } from '../containers/Messages/MessageDetailPane';
import { MessageListPane } from '../containers/Messages/MessageListPane';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import type { RootState } from '../reducers/rootReducer';
import {
  listClosed,
  messageClosed,
  selectHasSelectedList,
  selectHasSelectedMessage,
} from '../reducers/selection';
import { STACK_OPTIONS } from './stackOptions';

const PANE_NAMES = ['Folders', 'MessageList', 'MessageDetail'] as const;

const Stack =
  createNativeStackNavigator<Record<(typeof PANE_NAMES)[number], undefined>>();

function selectPaneCount(state: RootState): number {
  if (selectHasSelectedMessage(state)) {
    return 3;
  }
  return selectHasSelectedList(state) ? 2 : 1;
}

interface SelectionFollowerProps {
  paneNames: string[];
  state: NavigationState;
  navigation: { dispatch: (action: NavigationAction) => void };
  children: ReactNode;
}

/** Pushes and pops panes until the stack matches the selection. */
function SelectionFollower({
  paneNames,
  state,
  navigation,
  children,
}: SelectionFollowerProps): ReactNode {
  useEffect(() => {
    if (state.routes.length !== paneNames.length) {
      const routes = paneNames.map((name, index) => ({
        name,
        key: state.routes[index]?.key,
      }));
      navigation.dispatch(
        CommonActions.reset({ index: routes.length - 1, routes }),
      );
    }
  }, [navigation, paneNames, state]);
  return children;
}

/** The phone layout. Going back by gesture or button clears the selection. */
export function MailStack(): ReactNode {
  const dispatch = useAppDispatch();
  const paneCount = useAppSelector(selectPaneCount);
  const paneNames = PANE_NAMES.slice(0, paneCount);
  return (
    <Stack.Navigator
      // A rotation mounts the stack while a message is already selected.
      UNSTABLE_router={router => ({
        getInitialState: options =>
          router.getRehydratedState(
            { routes: paneNames.map(name => ({ name })) },
            options,
          ),
      })}
      layout={props => <SelectionFollower {...props} paneNames={paneNames} />}
      screenOptions={STACK_OPTIONS}
    >
      <Stack.Screen name="Folders" component={FoldersPane} />
      <Stack.Screen
        name="MessageList"
        component={MessageListPane}
        listeners={{ beforeRemove: () => dispatch(listClosed()) }}
      />
      <Stack.Screen
        name="MessageDetail"
        component={MessageDetailPane}
        listeners={{ beforeRemove: () => dispatch(messageClosed()) }}
      />
    </Stack.Navigator>
  );
}
