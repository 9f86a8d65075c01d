import rounded from '../../assets/fonts/Jua_400Regular.ttf';
import bold from '../../assets/fonts/Pretendard-Bold.otf';
import regular from '../../assets/fonts/Pretendard-Regular.otf';

export const FONT_FILES = { regular, bold, rounded };
