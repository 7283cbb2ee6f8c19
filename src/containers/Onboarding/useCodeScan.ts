import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import {
  type EnrolmentFailure,
  getEnrolmentFailure,
} from '../../core/enrolment/enrolmentError';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useStore';
import type { Account } from '../../models/account';
import { discardTransfer, scanTransferCode } from '../../reducers/enrolment';

export type ScanStatus =
  | { type: 'scanning' | 'checking' | 'accepted' }
  | { type: 'already_added'; account: Account }
  | { type: 'failed'; failure: EnrolmentFailure };

interface CodeScan {
  status: ScanStatus;
  /** For the camera, which reports the same code many times a second. */
  handleCode: (text: string) => void;
  /** Checks the last code again, as the new certificate of `accountId` if given. */
  repeatCheck: (accountId?: string) => void;
}

/** Checks scanned codes one at a time, and opens Certificate PIN for a valid one. */
export function useCodeScan(replacedAccountId: string | undefined): CodeScan {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<ScanStatus>({ type: 'scanning' });
  const lastTextRef = useRef('');
  const isCheckingRef = useRef(false);

  // After going back from Certificate PIN, the same code counts as new.
  useFocusEffect(
    useCallback(() => {
      lastTextRef.current = '';
    }, []),
  );
  useEffect(() => () => dispatch(discardTransfer()), [dispatch]);

  const checkLastCode = async (
    accountId = replacedAccountId,
  ): Promise<void> => {
    isCheckingRef.current = true;
    setStatus({ type: 'checking' });
    try {
      const result = await dispatch(
        scanTransferCode(lastTextRef.current, accountId),
      );
      setStatus(result);
      if (result.type === 'accepted' && navigation.isFocused()) {
        navigation.navigate('CertificatePin');
      }
    } catch (error) {
      setStatus({ type: 'failed', failure: getEnrolmentFailure(error) });
    }
    isCheckingRef.current = false;
  };

  const handleCode = (text: string): void => {
    if (!isCheckingRef.current && text !== lastTextRef.current) {
      lastTextRef.current = text;
      void checkLastCode();
    }
  };

  return {
    status,
    handleCode,
    repeatCheck: accountId => void checkLastCode(accountId),
  };
}
