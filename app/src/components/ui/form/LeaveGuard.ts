import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useForm } from 'react-final-form';
import { useConfirm } from '../../../providers/feedback/useConfirm';
import { useCommonText } from '../../../providers/language/translations/useCommonText';

/** Asks before the screen closes on changes that are not saved. */
export function LeaveGuard() {
  const t = useCommonText();
  const navigation = use(NavigationContext);
  const form = useForm();
  const confirm = useConfirm();

  useEffect(
    () =>
      navigation?.addListener('beforeRemove', (event) => {
        const { dirty, submitting, submitSucceeded, dirtySinceLastSubmit } = form.getState();
        if (!dirty || submitting || (submitSucceeded && !dirtySinceLastSubmit)) return;
        event.preventDefault();
        void confirm({
          title: t('discardTitle'),
          message: t('discardMessage'),
          confirmLabel: t('discard'),
          cancelLabel: t('keepEditing'),
          danger: true,
        }).then((isDiscarding) => isDiscarding && navigation.dispatch(event.data.action));
      }),
    [navigation, form, confirm, t],
  );
  return null;
}
