import type {signIn as source} from '../en/signIn';
import type {Translation} from '../types';

export const signIn: Translation<typeof source> = {
  appName: 'Cueline',
  tagline: 'Каждый матч в зачёт.',
  pitch: 'Рейтинги, лиги и турниры для игроков вашего города.',
  sessionExpired: 'Войдите снова, чтобы продолжить. Ваши матчи на месте.',
  email: {
    label: 'Эл. почта',
    placeholder: 'you@example.com',
    hint: 'Вход и регистрация по коду. Без пароля.',
    invalid: 'Введите адрес вида you@example.com.',
    submit: 'Получить код',
  },
  code: {
    title: 'Введите код',
    heading: 'Проверьте почту',
    sentTo: 'Мы отправили код из 6 цифр на',
    label: 'Код',
    incomplete: 'Введите все 6 цифр.',
    resend: 'Отправить новый код',
    resendIn: 'Новый код можно запросить через {{time}}',
    resent: 'Новый код уже в пути.',
    changeEmail: 'Указать другой адрес',
  },
  profile: {
    title: 'Новый профиль',
    heading: 'Добро пожаловать к столу',
    message: 'В каждой игре вы начинаете с 1200.',
    name: 'Имя',
    nameHint: 'По этому имени вас найдут соперники.',
    nameLength: 'Нужно от {{minLength}} до {{maxLength}} символов.',
    birthDate: 'Дата рождения',
    birthDateHint: 'Её видите только вы.',
    birthDateRequired: 'Выберите дату рождения.',
    acceptTerms: 'Я принимаю условия и политику конфиденциальности',
    termsRequired: 'Чтобы продолжить, примите условия.',
    terms: 'Условия',
    privacy: 'Конфиденциальность',
    pageUnavailable: 'Не удалось открыть страницу.',
    submit: 'Начать играть',
  },
};
