import { useAddGhostTeamMutation } from '../../../api';
import { FormTextField } from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { FormSheet } from './FormSheet';

export function GhostTeamSheet({ tournament, isVisible, onClose }) {
  const [addGhostTeam] = useAddGhostTeamMutation();
  const form = useApiForm({
    defaultValues: { name: '', contact: '' },
    async onSubmit(ghostTeamRequest) {
      await addGhostTeam({
        tournamentId: tournament.id,
        ghostTeamRequest,
      }).unwrap();
      form.reset();
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Add a team"
      submitLabel="Add team"
      isVisible={isVisible}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        label="Team name"
        placeholder="Old Boots"
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="contact"
        label="Contact (optional)"
        placeholder="A name and a phone number"
        hint="Only Kickslot's admins can read it."
      />
    </FormSheet>
  );
}
