import {
  useGetMatchVacancyQuery,
  usePublishVacancyMutation,
} from '../../../api';
import {
  DiscardGuard,
  EmptyState,
  FormField,
  FormTextField,
  ListRow,
  QueryState,
  RowCard,
  Screen,
  ScreenBody,
  ScreenHeader,
  Stepper,
  SubmitFooter,
  Text,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { formatMoneyInput } from '../../../utils/money';

const MAX_GOALKEEPER_COUNT = 2;

function CountField({ form, name, title, subtitle, ...range }) {
  return (
    <FormField form={form} name={name}>
      {input => (
        <ListRow
          title={title}
          subtitle={subtitle}
          trailing={
            <Stepper label={title.toLowerCase()} {...range} {...input} />
          }
        />
      )}
    </FormField>
  );
}

function VacancyForm({ vacancy, defaults, onSubmit }) {
  const form = useApiForm({
    defaultValues: {
      playerCount: vacancy?.playerCount || defaults.playerCount,
      goalkeeperCount: vacancy?.goalkeeperCount ?? 0,
      cost: formatMoneyInput((vacancy ?? defaults).cost, defaults.currency),
    },
    onSubmit,
  });
  return (
    <>
      <ScreenBody>
        <Text color="muted">
          Players in the region see your match and ask to join. You choose who
          plays, and guests don't join your team.
        </Text>
        <RowCard>
          <CountField
            form={form}
            name="playerCount"
            title="Players"
            subtitle="Places still to fill"
            min={1}
            max={defaults.maxPlayerCount}
          />
          <CountField
            form={form}
            name="goalkeeperCount"
            title="Goalkeepers"
            subtitle="Of those places"
            max={MAX_GOALKEEPER_COUNT}
          />
        </RowCard>
        <FormTextField
          form={form}
          name="cost"
          label={`Cost per player (${defaults.currency})`}
          hint="A guest's share never goes above this. Enter 0 if they play for free."
          icon="cash"
          inputMode="decimal"
          maxLength={30}
        />
      </ScreenBody>
      <SubmitFooter
        form={form}
        label={vacancy?.playerCount ? 'Save changes' : 'Publish'}
      />
      <DiscardGuard form={form} />
    </>
  );
}

export function VacancyFormScreen({ navigation, route }) {
  const { matchId } = route.params;
  const query = useGetMatchVacancyQuery({ matchId });
  const [publishVacancy] = usePublishVacancyMutation();

  async function submitVacancy(vacancyRequest) {
    const { id } = await publishVacancy({ matchId, vacancyRequest }).unwrap();
    navigation.popTo('Vacancy', { vacancyId: id });
  }

  return (
    <Screen>
      <ScreenHeader title="Find guest players" />
      <QueryState query={query}>
        {({ vacancy, defaults }) =>
          defaults ? (
            <VacancyForm
              vacancy={vacancy}
              defaults={defaults}
              onSubmit={submitVacancy}
            />
          ) : (
            <EmptyState
              icon="account-search"
              tone="neutral"
              title="The line-up is fixed"
              message="The booker or a captain can find guests until kick-off."
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
