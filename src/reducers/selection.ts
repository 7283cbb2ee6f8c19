import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import type { ListSource, MessageFilter } from '../models/selection';
import { accountsSlice } from './accounts';
import type { RootState } from './rootReducer';

/** What the mail panes show. It outlives them when the layout changes. */
interface SelectionState {
  /** The mailbox that every id below belongs to. */
  accountId: string | null;
  collapsedFolderIds: string[];
  list: ListSource;
  /** A split layout shows `list` even while this is false. */
  isListOpen: boolean;
  filter: MessageFilter;
  /** Null unless the search field is shown. */
  searchQuery: string | null;
  /** Null outside multi-select mode. */
  checkedMessageIds: string[] | null;
  firstVisibleRowIndex: number;
  /** Increases when the user picks a list or a filter, not when rows change. */
  listRevision: number;
  messageId: string | null;
  messageScrollOffset: number;
}

const INITIAL_LIST_STATE = {
  filter: 'all',
  searchQuery: null,
  checkedMessageIds: null,
  firstVisibleRowIndex: 0,
  messageId: null,
} satisfies Partial<SelectionState>;

const INITIAL_STATE: SelectionState = {
  ...INITIAL_LIST_STATE,
  accountId: null,
  collapsedFolderIds: [],
  list: { type: 'folder', folderId: null },
  isListOpen: false,
  listRevision: 0,
  messageScrollOffset: 0,
};

function toggleId(ids: readonly string[], id: string): string[] {
  const index = ids.indexOf(id);
  return index < 0
    ? ids.concat(id)
    : ids.slice(0, index).concat(ids.slice(index + 1));
}

function showListFromTop(state: SelectionState): void {
  state.isListOpen = true;
  state.firstVisibleRowIndex = 0;
  state.listRevision++;
}

export const selectionSlice = createSlice({
  name: 'selection',
  initialState: INITIAL_STATE,
  reducers: {
    folderCollapseToggled(state, { payload: folderId }: PayloadAction<string>) {
      state.collapsedFolderIds = toggleId(state.collapsedFolderIds, folderId);
    },
    listOpened(state, { payload: list }: PayloadAction<ListSource>) {
      Object.assign(state, INITIAL_LIST_STATE, { list });
      showListFromTop(state);
    },
    listClosed(state) {
      return { ...state, ...INITIAL_LIST_STATE, isListOpen: false };
    },
    listScrolled(state, { payload: rowIndex }: PayloadAction<number>) {
      state.firstVisibleRowIndex = rowIndex;
    },
    filterChanged(state, { payload: filter }: PayloadAction<MessageFilter>) {
      state.filter = filter;
      state.messageId = null;
      showListFromTop(state);
    },
    searchChanged(state, { payload: query }: PayloadAction<string | null>) {
      state.searchQuery = query;
      state.isListOpen = true;
      // The list scrolls there when the results arrive.
      state.firstVisibleRowIndex = 0;
    },
    messagesChecked(state, { payload: messageIds }: PayloadAction<string[]>) {
      state.checkedMessageIds = messageIds;
      state.isListOpen = true;
    },
    messageCheckToggled(state, { payload: messageId }: PayloadAction<string>) {
      // Reading thousands of ids through Immer's proxy is slow.
      const checkedIds = current(state).checkedMessageIds ?? [];
      state.checkedMessageIds = toggleId(checkedIds, messageId);
      state.isListOpen = true;
    },
    multiSelectEnded(state) {
      state.checkedMessageIds = null;
    },
    messageOpened(state, { payload: messageId }: PayloadAction<string>) {
      if (state.messageId !== messageId) {
        state.messageId = messageId;
        state.messageScrollOffset = 0;
        state.isListOpen = true;
      }
    },
    messageScrolled(state, { payload: offset }: PayloadAction<number>) {
      state.messageScrollOffset = offset;
    },
    messageClosed(state) {
      state.messageId = null;
    },
    /** Ends multi-select, and closes the open message if it is in the payload. */
    messagesDeselected(state, { payload: ids }: PayloadAction<string[]>) {
      state.checkedMessageIds = null;
      if (state.messageId !== null && ids.includes(state.messageId)) {
        state.messageId = null;
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(accountsSlice.snapshotPublished, (state, { payload }) => {
      const accountId = payload.snapshot.activeAccountId;
      return accountId === state.accountId
        ? state
        : { ...INITIAL_STATE, accountId };
    });
  },
});

export const {
  filterChanged,
  folderCollapseToggled,
  listClosed,
  listOpened,
  listScrolled,
  messageCheckToggled,
  messageClosed,
  messageOpened,
  messagesChecked,
  messageScrolled,
  messagesDeselected,
  multiSelectEnded,
  searchChanged,
} = selectionSlice.actions;

export function selectHasSelectedList(state: RootState): boolean {
  return state.selection.isListOpen;
}

export function selectHasSelectedMessage(state: RootState): boolean {
  return state.selection.messageId !== null;
}
