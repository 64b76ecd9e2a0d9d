import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { type Model, searchModels } from '@teledial/domain'
import { type ReactElement, useState } from 'react'
import { type ListRenderItem, StyleSheet } from 'react-native'
import ModelCard from '../components/catalogue/ModelCard'
import Column from '../components/common/Column'
import EmptyState from '../components/common/EmptyState'
import ListRow from '../components/common/ListRow'
import RowGroup from '../components/common/RowGroup'
import SearchBox from '../components/forms/SearchBox'
import ListScreen from '../components/layout/ListScreen'
import { SPACING } from '../config/theme.config'
import { translateText } from '../lang/i18n'
import * as CatalogueService from '../services/CatalogueService'

const renderModel: ListRenderItem<Model> = ({ item }) => <ModelCard model={item} />

/** The searchable grid of models. */
const ModelsScreen = (): ReactElement => {
  const navigation = useNavigation()
  const query = useQuery(CatalogueService.modelsQuery)
  const [searchText, setSearchText] = useState('')

  return (
    <ListScreen
      query={query}
      data={query.data && searchModels(query.data, searchText)}
      renderItem={renderModel}
      numColumns={2}
      columnWrapperStyle={styles.gridRow}
      ListHeaderComponent={
        <Column gap="md">
          <SearchBox label={translateText('models.search')} text={searchText} onChangeText={setSearchText} />
          <RowGroup>
            <ListRow
              icon="barcode-scan"
              title={translateText('decoder.open')}
              onPress={() => navigation.navigate('ChassisDecoder')}
            />
          </RowGroup>
        </Column>
      }
      emptyState={
        <EmptyState
          icon="magnify"
          title={translateText('models.noMatch')}
          message={translateText('models.noMatchHint')}
        />
      }
    />
  )
}

const styles = StyleSheet.create({
  gridRow: { gap: SPACING.lg },
})

export default ModelsScreen
