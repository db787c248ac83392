import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSetCampaignStatusMutation } from '../../../api';
import { Button, ConfirmSheet, Row } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

const TOGGLES_BY_STATUS = {
  draft: { label: 'Publish', variant: 'primary', nextStatus: 'active' },
  active: { label: 'Pause', variant: 'secondary', nextStatus: 'paused' },
  paused: { label: 'Resume', variant: 'primary', nextStatus: 'active' },
};

function ActionButton({ label, campaign, variant = 'secondary', ...props }) {
  return (
    <Button
      isCompact
      requiresNetwork
      label={label}
      aria-label={`${label}: ${campaign.headline}`}
      variant={variant}
      style={styles.button}
      {...props}
    />
  );
}

/** The controls of a campaign that has not ended. */
export function CampaignActions({ campaign }) {
  const navigation = useNavigation();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const [setCampaignStatus] = useSetCampaignStatusMutation();
  const { label, variant, nextStatus } = TOGGLES_BY_STATUS[campaign.status];

  const changeStatus = status =>
    setCampaignStatus({
      campaignId: campaign.id,
      campaignStatusRequest: { status },
    }).unwrap();
  const [toggleStatus, isToggling] = useAsyncAction(() =>
    changeStatus(nextStatus),
  );

  return (
    <Row wrap>
      {campaign.delivery !== 'hidden' && (
        <>
          <ActionButton
            campaign={campaign}
            label={label}
            variant={variant}
            isLoading={isToggling}
            onPress={toggleStatus}
          />
          <ActionButton
            campaign={campaign}
            label="Edit"
            onPress={() => navigation.navigate('CampaignForm', { campaign })}
          />
        </>
      )}
      <ActionButton
        campaign={campaign}
        label="End"
        onPress={() => setIsConfirmingEnd(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirmingEnd}
        title="End this campaign?"
        message={`“${campaign.headline}” ends for good, and can't be restarted. You keep its views and taps.`}
        confirmLabel="End campaign"
        onConfirm={() => changeStatus('ended')}
        onClose={() => setIsConfirmingEnd(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
