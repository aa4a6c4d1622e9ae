import type { TextPage } from '../../ocr/TextLine';
import { readApplianceDisplay } from '../countdown/applianceDisplay';
import { readCookingInstructions } from '../countdown/cookingInstructions';
import type { CaptureContext, SceneMatch } from '../Scene';
import { limitPage } from '../text/limitPage';

export default function extractCountdown(
  fullPage: TextPage,
  context: CaptureContext,
): SceneMatch | undefined {
  const page = limitPage(fullPage);
  return readApplianceDisplay(page, context) ?? readCookingInstructions(page, context);
}
