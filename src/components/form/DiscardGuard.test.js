import {
  NavigationContainer,
  NavigationIndependentTree,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../jest/renderWithProviders';
import { useApiForm } from '../../hooks/useApiForm';
import { DiscardGuard } from './DiscardGuard';
import { FormTextField } from './FormField';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
const ListScreen = () => null;

function FormScreen() {
  const form = useApiForm({ defaultValues: { note: '' } });
  return (
    <>
      <FormTextField form={form} name="note" label="Note" />
      <DiscardGuard form={form} />
    </>
  );
}

/** Android's back button dispatches the same action as `goBack`. */
async function typeAndGoBack(note) {
  renderWithProviders(
    <NavigationIndependentTree>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}
      >
        <Stack.Navigator>
          <Stack.Screen name="List" component={ListScreen} />
          <Stack.Screen name="Form" component={FormScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </NavigationIndependentTree>,
  );
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Note'), note),
  );
  await act(async () => navigationRef.goBack());
}

const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('an unchanged form closes without a question', async () => {
  await typeAndGoBack('');

  expect(navigationRef.getCurrentRoute().name).toBe('List');
});

test('"Keep editing" keeps the typed text', async () => {
  await typeAndGoBack('Bring bibs');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bring bibs');
});

test('"Discard" closes the form', async () => {
  await typeAndGoBack('Bring bibs');

  await pressButton('Discard');

  expect(navigationRef.getCurrentRoute().name).toBe('List');
});
