import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  ChipGroup,
  DiscardGuard,
  FormField,
  FormTextField,
  ScreenBody,
  SectionHeader,
  SubmitFooter,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { useAccount } from '../../account/useAccount';
import { AMENITY_OPTIONS } from '../../fields/fieldLabels';
import { WEEKDAY_OPTIONS } from '../weeklyHours';
import { LocationInput } from './LocationInput';
import { DEFAULT_HOURS, OpeningHoursInput } from './OpeningHoursInput';
import { RegionInput } from './RegionInput';
import { TimeZoneInput } from './TimeZoneInput';

const INPUT_NAMES = {
  name: 'name',
  phone: 'phone',
  regionId: 'region',
  address: 'address',
  location: 'location',
  openingHours: 'opening hours',
  timeZone: 'time zone',
  depositPct: 'deposit',
};

const buildDefaultValues = (complex, region) => ({
  name: complex?.name ?? '',
  phone: complex?.phone ?? '',
  amenities: complex?.amenities ?? [],
  regionId: complex?.regionId ?? region.id,
  address: complex?.address ?? '',
  location: complex?.location ?? null,
  openingHours:
    complex?.openingHours ??
    WEEKDAY_OPTIONS.map(({ value }) => ({ weekday: value, ...DEFAULT_HOURS })),
  timeZone: complex?.timeZone ?? region.timeZone,
  depositPct: String(complex?.depositPct ?? 30),
});

/** The form is long, so its footer names the invalid inputs that may be scrolled out of view. */
function describeErrors(form) {
  const names = Object.keys(INPUT_NAMES)
    .filter(key => form.formState.errors[key])
    .map(key => INPUT_NAMES[key]);
  const namesText = names.join(', ').replace(/, ([^,]+)$/, ' and $1');
  return namesText ? `Check the ${namesText}.` : form.formError;
}

export function ComplexForm({ complex, regions, submitLabel, onSubmit }) {
  const account = useAccount();
  const { MapView } = useServices();
  const form = useApiForm({
    defaultValues: buildDefaultValues(complex, account.region),
    onSubmit,
  });
  const regionId = useWatch({ control: form.control, name: 'regionId' });
  const region = regions.find(({ id }) => id === regionId) ?? account.region;

  function selectRegion({ id, timeZone }) {
    form.clearErrors('regionId');
    if (id !== regionId) {
      form.setValue('regionId', id, { shouldDirty: true });
      form.setValue('timeZone', timeZone);
    }
  }

  return (
    <>
      <ScreenBody style={styles.body}>
        <FormTextField
          form={form}
          name="name"
          label="Complex name"
          placeholder="As players know it"
          maxLength={60}
          autoCapitalize="words"
        />
        <FormTextField
          form={form}
          name="phone"
          label="Phone"
          hint="Players see this number."
          inputMode="tel"
          autoComplete="tel"
          maxLength={30}
        />
        <FormField form={form} name="amenities" label="Amenities">
          {input => (
            <ChipGroup
              isMultiple
              label="Amenities"
              options={AMENITY_OPTIONS}
              {...input}
            />
          )}
        </FormField>

        <SectionHeader icon="map-marker-outline" title="Where" />
        <FormField form={form} name="regionId">
          {() => (
            <RegionInput
              regions={regions}
              region={region}
              onSelect={selectRegion}
            />
          )}
        </FormField>
        <FormTextField
          form={form}
          name="address"
          label="Address"
          placeholder="Street and number"
          autoComplete="street-address"
          maxLength={160}
        />
        <FormField
          form={form}
          name="location"
          label="Location"
          hint={
            MapView
              ? 'Or tap the map to put the pin on your entrance.'
              : 'Set it while you are at the complex.'
          }
        >
          {input => (
            <LocationInput key={region.id} region={region} {...input} />
          )}
        </FormField>

        <SectionHeader icon="clock-outline" title="When" />
        <FormField
          form={form}
          name="openingHours"
          label="Opening hours"
          hint={complex && 'Existing bookings stay if you shorten these.'}
        >
          {input => <OpeningHoursInput {...input} />}
        </FormField>
        <FormField form={form} name="timeZone">
          {input => <TimeZoneInput {...input} />}
        </FormField>

        <SectionHeader icon="cash-check" title="Payments" />
        <FormTextField
          form={form}
          name="depositPct"
          label="Deposit (%)"
          hint="From 10 to 100. Players pay this share to confirm a booking."
          inputMode="numeric"
          maxLength={3}
        />
      </ScreenBody>
      <SubmitFooter
        form={form}
        errorMessage={describeErrors(form)}
        label={submitLabel}
      />
      <DiscardGuard form={form} />
    </>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.lg } });
