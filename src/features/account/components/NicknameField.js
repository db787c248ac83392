import { FormTextField } from '../../../components';

export function NicknameField(props) {
  return (
    <FormTextField
      name="nickname"
      label="Nickname"
      icon="account-outline"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}
