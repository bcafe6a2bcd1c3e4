import { boxNearest, type Point, type Rect, type Region, regionAt } from '@checkride/core/drills';
import Camera from 'lucide-react-native/icons/camera';
import List from 'lucide-react-native/icons/list';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { aircraft } from '#catalog/aircraft.ts';
import { panel, panelPictures } from '#catalog/panel.ts';
import { Text } from '#ui/Text.tsx';
import { space } from '#ui/theme/tokens.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { useLandscape } from '#ui/useLandscape.ts';
import { SharpImage } from '#ui/zoom/SharpImage.tsx';
import { ViewerScreen } from '#ui/zoom/ViewerScreen.tsx';
import { ZoomView } from '#ui/zoom/ZoomView.tsx';

import { Outline } from './Outline.tsx';
import { RegionDetails } from './RegionDetails.tsx';
import { RegionListSheet } from './RegionListSheet.tsx';

export function PanelScreen(): ReactNode {
  const navigation = useAppNavigation();
  const landscape = useLandscape();
  const [chosen, setChosen] = useState<{ region: Region; box: Rect }>();
  const [listing, setListing] = useState(false);

  function chooseAt(point: Point): void {
    const region = regionAt(panel, point);
    setChosen(region && { region, box: boxNearest(region, point) });
  }

  return (
    <ViewerScreen
      hideFooter={chosen !== undefined}
      actions={[
        { label: 'Controls', icon: List, onPress: () => setListing(true) },
        { label: 'Photos', icon: Camera, onPress: () => navigation.navigate('CockpitPhotos') },
        { label: 'Drills', icon: Play, onPress: () => navigation.navigate('Drills') },
      ]}
    >
      {!landscape && !chosen && (
        <Text variant="small" tone="muted" center maxFontSizeMultiplier={1.3} style={styles.hint}>
          A drawing of the {aircraft.shortName}; yours may differ.{'\n'}Pinch to zoom. Tap a control
          to read about it.
        </Text>
      )}
      <View style={[styles.body, landscape && styles.sideBySide]}>
        <ZoomView
          label={`Drawing of the ${aircraft.name} panel. The Controls button lists what is on it.`}
          bounds={panel.bounds}
          focus={chosen?.box}
          onTap={chooseAt}
        >
          {({ fit, zoom }) => (
            <>
              <SharpImage source={panelPictures.whole} />
              {chosen && <Outline box={chosen.box} tone="action" unit={fit} zoom={zoom} />}
            </>
          )}
        </ZoomView>
        {chosen && <RegionDetails region={chosen.region} onClose={() => setChosen(undefined)} />}
      </View>
      {listing && (
        <RegionListSheet
          onClose={() => setListing(false)}
          onChoose={(region) => {
            setListing(false);
            setChosen({ region, box: region.box });
          }}
        />
      )}
    </ViewerScreen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
});
