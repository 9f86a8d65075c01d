import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type Control } from 'react-hook-form';
import { updateProfile } from '../../data/auth';
import { displayNameForm } from '../../forms/signIn';
import { failureText } from '../../i18n/failureText';
import { useUser } from '../common/useUser';

interface DisplayNameForm {
  control: Control<{ displayName: string }>;
  save: () => void;
  saving: boolean;
}

export function useDisplayNameForm(onSaved?: () => void): DisplayNameForm {
  const form = useForm({
    resolver: zodResolver(displayNameForm),
    defaultValues: { displayName: useUser().displayName },
  });
  const { mutate, isPending } = useMutation({
    mutationFn: updateProfile,
    onSuccess: () => onSaved?.(),
    onError: (failure) => form.setError('displayName', { message: failureText(failure) }),
  });
  return {
    control: form.control,
    save: () => void form.handleSubmit((values) => mutate(values))(),
    saving: isPending,
  };
}
