import { Notice, Pill, Stack, Text } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { formatDate } from '../../../utils/time';
import { CrestRing } from './CrestRing';

export function TeamHero({ team }) {
  return (
    <Stack gap="md">
      <Stack gap="sm" align="center">
        <CrestRing team={team} />
        <Stack>
          <Text variant="title" role="heading" align="center">
            {team.name}
          </Text>
          <Text color="muted" align="center">
            {joinDetails(
              team.regionName,
              `Since ${formatDate(team.createdAt, 'MMM yyyy')}`,
            )}
          </Text>
        </Stack>
        {team.isGhost && <Pill label="Placeholder" icon="ghost-outline" />}
      </Stack>
      {team.isHidden && (
        <Notice
          tone="warning"
          icon="eye-off-outline"
          message="Kickslot has hidden this team. Other players can't find it, and see it as “Hidden team” in tables and matches. Change its name or crest, then contact support from Settings."
        />
      )}
    </Stack>
  );
}
