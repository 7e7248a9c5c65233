import { useForm } from 'react-final-form';
import { useLeaveGuard } from './useLeaveGuard';

/** Guards the form that it stands in. */
export function LeaveGuard() {
  const form = useForm();
  useLeaveGuard(() => {
    const { dirty, submitting, submitSucceeded, dirtySinceLastSubmit } = form.getState();
    return Boolean(dirty && !submitting && (!submitSucceeded || dirtySinceLastSubmit));
  });
  return null;
}
