import { RoleGate } from "@/components/staff/RoleGate";
import { CartScreen } from "@/screens/shop/Cart";
import { CheckoutScreen } from "@/screens/shop/Checkout";
import { MyOrdersScreen } from "@/screens/shop/MyOrders";
import { OrderScreen } from "@/screens/shop/Order";
import { OrderConfirmationScreen } from "@/screens/shop/OrderConfirmation";
import { ProductScreen } from "@/screens/shop/Product";
import { ShopScreen } from "@/screens/shop/Shop";
import { CashCollectionScreen } from "@/screens/staff/CashCollection";
import { DeliveryCityEditorScreen } from "@/screens/staff/DeliveryCityEditor";
import { ProductEditorScreen } from "@/screens/staff/ProductEditor";
import { ShopConsoleScreen } from "@/screens/staff/ShopConsole";
import { StaffOrderScreen } from "@/screens/staff/StaffOrder";
import { StockAdjustmentScreen } from "@/screens/staff/StockAdjustment";

import { MODAL_OPTIONS } from "../screenOptions";
import { MainStack, TabStack } from "../stacks";

export const shopTabScreens = (
  <>
    <TabStack.Screen name="Shop" component={ShopScreen} />
    <TabStack.Screen name="Product" component={ProductScreen} />
    <TabStack.Screen name="Cart" component={CartScreen} />
    <TabStack.Screen
      name="OrderConfirmation"
      component={OrderConfirmationScreen}
    />
    <TabStack.Screen name="MyOrders" component={MyOrdersScreen} />
    <TabStack.Screen name="Order" component={OrderScreen} />
  </>
);

export const shopMainScreens = (
  <>
    <MainStack.Screen name="Checkout" component={CheckoutScreen} />
    <MainStack.Group
      screenLayout={({ children }) => (
        <RoleGate requiredRole="store">{children}</RoleGate>
      )}
    >
      <MainStack.Screen name="ShopConsole" component={ShopConsoleScreen} />
      <MainStack.Screen name="StaffOrder" component={StaffOrderScreen} />
      <MainStack.Group screenOptions={MODAL_OPTIONS}>
        <MainStack.Screen
          name="CashCollection"
          component={CashCollectionScreen}
        />
        <MainStack.Screen
          name="ProductEditor"
          component={ProductEditorScreen}
        />
        <MainStack.Screen
          name="StockAdjustment"
          component={StockAdjustmentScreen}
        />
        <MainStack.Screen
          name="DeliveryCityEditor"
          component={DeliveryCityEditorScreen}
        />
      </MainStack.Group>
    </MainStack.Group>
  </>
);
