import { MAX_OPEN_ORDERS } from "@gharsa/domain";

import type { shopErrors as english } from "../en/shopErrors";
import type { ArabicResource } from "../types";

export const shopErrors: ArabicResource<typeof english> = {
  totalChanged: "تغيّر الإجمالي، لذا لم يُرسل طلبك بعد.",
  stockInsufficient: "المخزون لا يكفي لهذا الطلب.",
  orderIdUsed: "وصلتنا محاولة سابقة. راجع طلباتك.",
  productUnavailable: "أحد هذه المنتجات لم يعد معروضًا للبيع.",
  cityNotServed: "لم نعد نوصل إلى هذه المدينة. اختر غيرها.",
  currencyMismatch: "لا يمكن دفع ثمن هذه المنتجات بعملة تلك المدينة.",
  tooManyOpenOrders: `لديك ${MAX_OPEN_ORDERS} طلبات جارية. اطلب مجددًا بعد تسليم أحدها أو إلغائه.`,
  orderNotFound: "لم نجد هذا الطلب.",
  orderStatusChanged: "انتقل الطلب للتو إلى حالة أخرى، لذا لم يتغير شيء.",
  productPhotoMissing: "إحدى الصور لم تعد موجودة. احذفها ثم أضفها من جديد.",
  stockBelowZero: "لا يمكن خصم أكثر مما في المخزون.",
  adjustmentIdUsed:
    "حُفظ تعديلك السابق. لإجراء تعديل آخر، أغلق هذه الصفحة ثم افتحها من جديد.",
  cityNameTaken: "هذه المدينة موجودة في القائمة. عدّلها من هناك.",
};
