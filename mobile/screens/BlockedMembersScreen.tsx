import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import ActionButton from '../components/common/ActionButton'
import EmptyState from '../components/common/EmptyState'
import ListRow from '../components/common/ListRow'
import RowGroup from '../components/common/RowGroup'
import ListScreen from '../components/layout/ListScreen'
import { translateText } from '../lang/i18n'
import * as ModerationService from '../services/ModerationService'

/** Lists the blocked members and unblocks them. */
const BlockedMembersScreen = (): ReactElement => {
  const query = useQuery(ModerationService.blockedMembersQuery)
  const unblocking = useMutation({ mutationFn: ModerationService.unblockMember })

  return (
    <ListScreen
      query={query}
      data={query.data}
      hasAdvert={false}
      renderItem={({ item: { id, displayName } }) => (
        <RowGroup>
          <ListRow
            title={displayName}
            accessory={
              <ActionButton
                variant="text"
                label={translateText('moderation.unblock')}
                accessibilityLabel={`${translateText('moderation.unblock')} ${displayName}`}
                isBusy={unblocking.isPending && unblocking.variables === id}
                requiresNetwork
                onPress={() => unblocking.mutate(id)}
              />
            }
          />
        </RowGroup>
      )}
      emptyState={
        <EmptyState
          icon="account-cancel-outline"
          title={translateText('moderation.noBlocks')}
          message={translateText('moderation.noBlocksHint')}
        />
      }
    />
  )
}

export default BlockedMembersScreen
