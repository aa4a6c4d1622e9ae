import type { TextPage } from '../../ocr/TextLine';
import { readApplianceDisplay } from '../countdown/applianceDisplay';
import { readCookingInstructions } from '../countdown/cookingInstructions';
import type { CaptureContext, SceneMatch } from '../Scene';

export default function extractCountdown(page: TextPage, context: CaptureContext): SceneMatch | undefined {
  return readApplianceDisplay(page, context) ?? readCookingInstructions(page, context);
}
