import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '@shared/components';
import {QUOTE_NAVIGATION} from '../conversations.config';
import type {ThreadItem} from '../services/threadItems';
import type {MessageLoadResult} from './useThread';

/** After a prepend, FlashList ignores scroll events for 100 ms and autoscrolls on the next frame. */
const SCROLL_DELAY_MS = 120;

interface QuoteNavigationOptions {
  items: ThreadItem[];
  loadMessage: (messageId: string) => Promise<MessageLoadResult>;
  scrollToIndex: (index: number) => void;
}

/** Loads the original of a quote if necessary, scrolls to it and highlights it. */
export function useQuoteNavigation({
  items,
  loadMessage,
  scrollToIndex,
}: QuoteNavigationOptions) {
  const {t} = useTranslation('conversations');
  const showToast = useToast();
  // An object, so that a second press on the same quote scrolls again.
  const [target, setTarget] = useState<{messageId: string}>();
  const targetIndex = target
    ? items.findIndex(
        item => item.type === 'message' && item.message.id === target.messageId,
      )
    : -1;
  const isTargetLoaded = targetIndex !== -1;

  const loadTarget = useEffectEvent(loadMessage);
  useEffect(() => {
    if (!target || isTargetLoaded) {
      return;
    }
    let isCurrent = true;
    loadTarget(target.messageId).then(result => {
      if (isCurrent && result !== 'loaded') {
        setTarget(undefined);
        showToast(t(`quote.errors.${result}`), 'error');
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [target, isTargetLoaded, showToast, t]);

  const scrollToTarget = useEffectEvent(() => scrollToIndex(targetIndex));
  useEffect(() => {
    if (!isTargetLoaded) {
      return;
    }
    const scrollTimer = setTimeout(
      () => requestAnimationFrame(() => scrollToTarget()),
      SCROLL_DELAY_MS,
    );
    const highlightTimer = setTimeout(
      () => setTarget(undefined),
      QUOTE_NAVIGATION.highlightDurationMs,
    );
    return () => {
      clearTimeout(scrollTimer);
      clearTimeout(highlightTimer);
    };
  }, [target, isTargetLoaded]);

  return {
    highlightedMessageId: isTargetLoaded ? target?.messageId : undefined,
    loadingMessageId: isTargetLoaded ? undefined : target?.messageId,
    showMessage: useCallback((messageId: string) => setTarget({messageId}), []),
  };
}
