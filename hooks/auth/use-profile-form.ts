import { profileBody } from '@earlybell/domain/contract/accounts';
import { formatPhone } from '@earlybell/domain/phone';
import type { z } from 'zod';
import { useToast } from '@/components/ui/toast';
import { editProfile } from '@/hooks/api/accounts';
import { useActionForm, type ActionForm } from '@/hooks/use-action-form';
import { useMe } from './use-me';

export type ProfileForm = ActionForm<z.input<typeof profileBody>, z.output<typeof profileBody>>;

const asTyped = (
  firstName?: string | null,
  phone?: string | null,
): z.input<typeof profileBody> => ({
  firstName: firstName ?? '',
  phone: phone ? formatPhone(phone) : '',
});

export function useProfileForm(): ProfileForm {
  const { firstName, phoneE164 } = useMe();
  const toast = useToast();
  const form: ProfileForm = useActionForm({
    schema: profileBody,
    saved: asTyped(firstName, phoneE164),
    action: async (body) => {
      await editProfile(body);
      form.reset(asTyped(body.firstName, body.phone), { keepDirtyValues: false });
      toast.show('Your profile is saved.');
    },
  });

  return form;
}
