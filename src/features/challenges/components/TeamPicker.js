import { Card, Icon, Row, Stack, Text } from '../../../components';
import { Crest } from '../../teams/components/Crest';
import { describeRoster } from '../../teams/teamLabels';

function TeamRow({ team, children }) {
  return (
    <Row gap="md">
      <Crest team={team} />
      <Stack fill>
        <Text variant="row">{team.name}</Text>
        <Text variant="detail" color="muted">
          {describeRoster(team)}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}

/** `value` is the id of one of `teams`. A single team is shown without a control. */
export function TeamPicker({ teams, value, onChange }) {
  if (teams.length === 1) {
    return (
      <Card accessible>
        <TeamRow team={teams[0]} />
      </Card>
    );
  }
  return (
    <Stack gap="sm" role="radiogroup" aria-label="Your team">
      {teams.map(team => {
        const isSelected = team.id === value;
        return (
          <Card
            key={team.id}
            role="radio"
            aria-checked={isSelected}
            isHighlighted={isSelected}
            onPress={() => onChange(team.id)}
          >
            <TeamRow team={team}>
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                size={22}
                color={isSelected ? 'accent' : 'muted'}
              />
            </TeamRow>
          </Card>
        );
      })}
    </Stack>
  );
}
