import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useForm } from 'react-final-form';
import { useConfirm } from '../../../providers/feedback/useConfirm';
import { ChangeChecksContext, useDiscardQuestion } from './unsavedChanges';

/** Asks before the form's dialog or screen closes on changes that are not saved. */
export function LeaveGuard() {
  const navigation = use(NavigationContext);
  const dialogChecks = use(ChangeChecksContext);
  const form = useForm();
  const confirm = useConfirm();
  const question = useDiscardQuestion();

  useEffect(() => {
    const hasChanges = () => {
      const { dirty, submitting, submitSucceeded, dirtySinceLastSubmit } = form.getState();
      return Boolean(dirty && !submitting && (!submitSucceeded || dirtySinceLastSubmit));
    };
    dialogChecks?.add(hasChanges);
    const stopListening = navigation?.addListener('beforeRemove', (event) => {
      if (!hasChanges()) return;
      event.preventDefault();
      void confirm(question).then((isDiscarding) => isDiscarding && navigation.dispatch(event.data.action));
    });
    return () => {
      dialogChecks?.delete(hasChanges);
      stopListening?.();
    };
  }, [navigation, dialogChecks, form, confirm, question]);
  return null;
}
