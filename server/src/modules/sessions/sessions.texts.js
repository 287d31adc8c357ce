export const newDeviceEntry = (deviceName) => ({
  title: { en: 'Sign-in on a new device', my: 'စက်အသစ်တွင် အကောင့်ဝင်ထားပါသည်' },
  body: {
    en: `${deviceName ?? 'Another device'} signed in to your account. If this was not you, sign it out now.`,
    my: `${deviceName ?? 'အခြားစက်တစ်ခု'} မှ သင့်အကောင့်သို့ ဝင်ထားပါသည်။ သင် မဟုတ်ပါက ထိုစက်ကို ချက်ချင်း ထွက်ခိုင်းပါ။`,
  },
});
