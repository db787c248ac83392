import { useState } from 'react';
import { IconButton } from '../../../components';
import { ComplexTabScreen } from '../../ownerVenues/components/ComplexTabScreen';
import { DateButton } from '../components/DateButton';
import { DaySchedule } from '../components/DaySchedule';
import { PricesButton } from '../components/PricesButton';
import { ScheduleLoader } from '../components/ScheduleLoader';

export function ScheduleScreen({ navigation }) {
  const [date, setDate] = useState(undefined);

  function renderActions({ id, fields, currency, today }) {
    const openClosure = () =>
      navigation.navigate('Closure', {
        complexId: id,
        fields: fields.map(field => ({ value: field.id, label: field.name })),
        date: date > today ? date : today,
        today,
      });
    return (
      fields.length > 0 && (
        <>
          <DateButton value={date ?? today} onChange={setDate} />
          <PricesButton fields={fields} currency={currency} />
          <IconButton
            icon="weather-pouring"
            label="Close fields"
            onPress={openClosure}
          />
        </>
      )
    );
  }

  return (
    <ComplexTabScreen title="Schedule" actions={renderActions}>
      {complex => (
        <ScheduleLoader
          complexId={complex.id}
          date={date}
          onDateChange={setDate}
        >
          {(schedule, refetch) => (
            <DaySchedule
              complexId={complex.id}
              schedule={schedule}
              onRefresh={refetch}
            />
          )}
        </ScheduleLoader>
      )}
    </ComplexTabScreen>
  );
}
