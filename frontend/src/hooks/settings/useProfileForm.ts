import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { updateProfile } from '../../data/auth';
import { profileForm, type ProfileValues } from '../../forms/profile';
import { toast } from '../../stores/feedback';
import { goBack } from '../../utils/navigation';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useUser } from '../common/useUser';

interface ProfileForm {
  control: Control<ProfileValues>;
  asksDistrict: boolean;
  save: () => void;
  saving: boolean;
}

export function useProfileForm(): ProfileForm {
  const { t } = useTranslation();
  const { displayName, district, role } = useUser();
  const form = useForm({
    resolver: zodResolver(profileForm),
    defaultValues: { displayName, district: district ?? '' },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const { mutate, isPending } = useMutation({
    mutationFn: updateProfile,
    onSuccess: () => {
      toast.success(t('settings.profile.saved'));
      allowLeaving();
      goBack('/settings');
    },
    onError: toast.failure,
  });
  return {
    control: form.control,
    asksDistrict: role === 'owner',
    save: () => void form.handleSubmit((values) => mutate(values))(),
    saving: isPending,
  };
}
