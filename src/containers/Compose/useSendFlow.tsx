import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useSheets } from '../../components/sheets/useSheets';
import { showToast } from '../../components/Toast';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAppDispatch } from '../../hooks/useStore';
import type { SendOutcome } from '../../models/outbox';
import {
  removeRecipient,
  sendDraft,
  settleOutboxItem,
  updateDraft,
  validateDraft,
} from '../../reducers/outbox';
import { type ReviewChoice, ReviewSheet } from './ReviewSheet';
import type { EditorItem } from './useEditorItem';

interface SendFlow {
  /** Send was tapped, so missing values count as errors. */
  isSubmitted: boolean;
  requestSend: () => void;
  checkDelivery: () => void;
}

/** `revealErrors` scrolls to where field errors and the send's status show. */
export function useSendFlow(
  item: EditorItem,
  revealErrors: () => void,
): SendFlow {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const { showSheet } = useSheets();
  const accountId = useActiveAccount().id;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { draftId } = item;

  const reportOutcome = (outcome: SendOutcome): void => {
    if (outcome === 'sent') {
      showToast({ text: t('compose.send.delivered') });
    } else if (navigation.isFocused()) {
      revealErrors();
    } else {
      const status = outcome === 'unknown' ? 'unknown' : 'unsent';
      const text = t(`compose.drafts.${status}`, { count: 1 });
      showToast({ text, isError: true });
    }
  };

  const changeRecipient = (safeId: string): void => {
    dispatch(removeRecipient(accountId, draftId, safeId));
    // That court's file reference means nothing to another court.
    dispatch(updateDraft(accountId, draftId, { otherReference: '' }));
    navigation.navigate('Directory', { draftId });
  };

  const reviewAndSend = async (): Promise<void> => {
    const choice = await showSheet<ReviewChoice>(close => (
      <ReviewSheet draftId={draftId} onClose={close} />
    ));
    if (choice?.type === 'send') {
      reportOutcome(await dispatch(sendDraft(accountId, draftId)));
    } else if (choice) {
      changeRecipient(choice.safeId);
    }
  };

  return {
    isSubmitted,
    requestSend: () => {
      setIsSubmitted(true);
      if (dispatch(validateDraft(accountId, draftId))) {
        reviewAndSend().catch(showError);
      } else {
        Keyboard.dismiss();
        revealErrors();
      }
    },
    checkDelivery: () =>
      void dispatch(settleOutboxItem(accountId, draftId)).then(outcome => {
        if (outcome === 'unknown') {
          showToast({ text: t('compose.send.stillUnknown'), isError: true });
        } else {
          reportOutcome(outcome);
        }
      }),
  };
}
