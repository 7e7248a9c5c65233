import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { useConfirm } from '../../../providers/feedback/useConfirm';
import { page } from '../../../services/page';
import { ChangeChecksContext, useDiscardQuestion } from './unsavedChanges';

/** Asks before the dialog, screen or browser tab around it closes on changes that are not saved. */
export function useLeaveGuard(hasChanges: () => boolean) {
  const navigation = use(NavigationContext);
  const dialogChecks = use(ChangeChecksContext);
  const confirm = useConfirm();
  const question = useDiscardQuestion();
  const hasChangesNow = useEffectEvent(hasChanges);

  useEffect(() => {
    const check = () => hasChangesNow();
    dialogChecks?.add(check);
    const stopAsking = page.askBeforeUnload(check);
    const stopListening = navigation?.addListener('beforeRemove', (event) => {
      if (!check()) return;
      event.preventDefault();
      void confirm(question).then((isDiscarding) => isDiscarding && navigation.dispatch(event.data.action));
    });
    return () => {
      dialogChecks?.delete(check);
      stopAsking();
      stopListening?.();
    };
  }, [navigation, dialogChecks, confirm, question]);
}
