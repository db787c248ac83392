import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { BottomSheet, Button, OptionCard, Stack } from '../../../components';
import { setComplexId } from '../../../store/settingsSlice';
import { formatCount, joinDetails } from '../../../utils/text';
import { COMPLEX_STATUSES } from '../setupSteps';

export function ComplexChooser({ complexes, selectedId, isVisible, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return (
    <BottomSheet
      title="Your complexes"
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label="Add another complex"
          onPress={() => {
            onClose();
            navigation.navigate('ComplexForm');
          }}
        />
      }
    >
      <Stack gap="sm" role="radiogroup" aria-label="Complex">
        {complexes.map(({ id, name, fields, status }) => (
          <OptionCard
            key={id}
            title={name}
            subtitle={joinDetails(
              formatCount(fields.length, 'field'),
              COMPLEX_STATUSES[status].label,
            )}
            isSelected={id === selectedId}
            onPress={() => {
              dispatch(setComplexId(id));
              onClose();
            }}
          />
        ))}
      </Stack>
    </BottomSheet>
  );
}
