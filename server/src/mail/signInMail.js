import { MINUTE_MS, SIGN_IN_CODE_LIFETIME_MS } from '@lamplike/rules';

const LIFETIME_MINUTES = SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS;

const STRINGS_BY_LANGUAGE = {
  en: {
    subject: 'Your Lamplike sign-in code',
    instruction: 'Enter this code in Lamplike to sign in:',
    validity: `It works once, within ${LIFETIME_MINUTES} minutes. Don’t share it with anyone.`,
    footer: 'If you didn’t ask for a code, you can ignore this message.',
  },
  ko: {
    subject: 'Lamplike 로그인 코드',
    instruction: 'Lamplike에 아래 코드를 입력해 로그인하세요.',
    validity: `${LIFETIME_MINUTES}분 안에 한 번만 쓸 수 있어요. 다른 사람에게 알려 주지 마세요.`,
    footer: '코드를 요청한 적이 없다면 이 메일은 무시해도 괜찮아요.',
  },
  zh: {
    subject: 'Lamplike 登录验证码',
    instruction: '请在 Lamplike 中输入以下验证码登录：',
    validity: `验证码 ${LIFETIME_MINUTES} 分钟内有效，只能使用一次。请勿告诉他人。`,
    footer: '如果你没有申请验证码，请忽略这封邮件。',
  },
};

export function createSignInMail(code, language) {
  const { subject, instruction, validity, footer } =
    STRINGS_BY_LANGUAGE[language];
  return {
    subject: `${subject}: ${code}`,
    text: [instruction, code, validity, footer].join('\n\n'),
  };
}
