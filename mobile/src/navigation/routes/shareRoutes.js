import ShareAudienceScreen from '../../screens/shareBuilder/ShareAudienceScreen';
import ShareDetailsScreen from '../../screens/shareBuilder/ShareDetailsScreen';
import ShareEntriesScreen from '../../screens/shareBuilder/ShareEntriesScreen';
import SharePreviewScreen from '../../screens/shareBuilder/SharePreviewScreen';
import ResponsesScreen from '../../screens/shares/ResponsesScreen';
import ShareSnapshotScreen from '../../screens/shares/ShareSnapshotScreen';

export default {
  ShareBuilder: ShareAudienceScreen,
  ShareEntries: ShareEntriesScreen,
  ShareDetails: ShareDetailsScreen,
  SharePreview: SharePreviewScreen,
  Responses: ResponsesScreen,
  ShareSnapshot: ShareSnapshotScreen,
};
