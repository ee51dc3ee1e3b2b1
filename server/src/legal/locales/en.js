export function getEnglishPages({ AI_DELAY_MINUTES, AI_SEND_PHOTOS }) {
  return {
    terms: {
      label: 'Terms',
      title: 'Terms of use',
      summary:
        'Lamplike is for asking about ideas and explaining them with analogies. By using it, you agree to these terms.',
      sections: [
        {
          heading: 'Be kind',
          paragraphs: [
            'There is no tolerance here for abusive behaviour or objectionable content. Don’t post harassment, hate, threats, sexual content, spam, anything illegal, or other people’s private information. Don’t pretend to be someone else.',
          ],
        },
        {
          heading: 'What you post',
          paragraphs: [
            'Your words and photos remain yours. You allow us to store them, show them to other members, and send your questions to the AI model as the privacy page describes. Post only what you have the right to share.',
          ],
        },
        {
          heading: 'Analogies are starting points',
          paragraphs: [
            'Members and the AI guide can be wrong, and every analogy stops working somewhere. Nothing here is medical, legal or financial advice.',
          ],
        },
        {
          heading: 'Reports and moderation',
          paragraphs: [
            'You can report a question, a reply or a member, and block any member. A post that three members report is hidden until a moderator reviews it.',
            'Moderators can hide posts and suspend members who break these terms. A suspended member can still read, and can delete their account.',
          ],
        },
        {
          heading: 'Lumens and titles',
          paragraphs: [
            'Lumens and titles are earned inside the app. They have no cash value and can’t be sold or transferred.',
          ],
        },
        {
          heading: 'Leaving, and changes',
          paragraphs: [
            'You can delete your account in Settings at any time. Lamplike is provided as it is, and may change or be interrupted. This page always shows the current terms.',
          ],
        },
      ],
    },
    privacy: {
      label: 'Privacy',
      title: 'Privacy',
      summary:
        'Lamplike keeps what it needs to work. It has no ads, analytics or trackers.',
      sections: [
        {
          heading: 'What is stored',
          paragraphs: [
            'Your account: e-mail address, nickname, interests, time zone, language and notification choices, and when each sign-in began and was last used. Passwords, sign-in codes and sign-in tokens are stored on the server only as hashes.',
            'Your activity: questions, replies, photos, lamps, titles, lumens, notifications, followed questions, blocked members and reports. Location and other metadata are removed from photos before they are stored.',
            'To limit abuse, sign-in attempts are counted under a hash of your e-mail or IP address for about a day at most. Lamplike’s own logs hold neither address.',
            'Your phone keeps your sign-in, your drafts and recently viewed content.',
          ],
        },
        {
          heading: 'Who sees it',
          paragraphs: [
            'Members see your posts and photos, and your profile: nickname, titles, join date and activity totals. Weekly may list your nickname. Moderators also see hidden posts, and reports with the name of whoever sent them.',
            'No member or moderator sees your e-mail address. The operator of this server can access what is stored, and their mail service receives your address to deliver sign-in codes.',
          ],
        },
        {
          heading: 'What goes to the AI model',
          paragraphs: [
            `If nobody has replied after a ${AI_DELAY_MINUTES}-minute wait, your question’s title, text, subject and “Things I know well” go to an AI model chosen by the operator. It may be run by another company, under that company’s terms.`,
            AI_SEND_PHOTOS
              ? 'The question’s photos are sent too.'
              : 'Photos are not sent.',
            'Your nickname, e-mail address and member ID are never added to it, so leave personal details out of the question itself.',
          ],
        },
        {
          heading: 'Deleting your data',
          paragraphs: [
            'Deleting a post erases its text and photos.',
            'Delete account, in Settings, immediately erases your address, password, sign-ins, profile, photos, lumens, notifications, follows and blocks. Your questions and replies stay under “Former member”, unless you choose “Erase what I wrote”. Lamps that you lit and reports that you sent stay without your name.',
            'If the operator makes backups, copies remain in them until those are replaced. Deleting can’t recall what was already sent to the AI model.',
          ],
        },
      ],
    },
    contact: {
      label: 'Contact',
      title: 'Contact',
      summary:
        'For help, questions about your data, or to appeal a moderator’s decision, write to us.',
      sections: [
        {
          heading: 'A harmful post or member',
          paragraphs: [
            'Use Report in the app. It goes straight to the moderators. You can also block the member.',
          ],
        },
        {
          heading: 'Can’t sign in?',
          paragraphs: [
            'Ask for an e-mail code on the sign-in screen. You can set a new password afterwards.',
          ],
        },
        {
          heading: 'Deleting your account',
          paragraphs: ['Open Profile, then Settings, then Delete account.'],
        },
      ],
    },
  };
}
