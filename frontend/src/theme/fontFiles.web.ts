import rounded from '../../assets/fonts/Jua_400Regular.ttf';
import bold from '../../assets/fonts/Pretendard-Bold.woff2';
import regular from '../../assets/fonts/Pretendard-Regular.woff2';

export const FONT_FILES = { regular, bold, rounded };
