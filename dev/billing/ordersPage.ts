import type { Order } from './Order';

const NEXT_STEP = { pending: 'approve', paid: 'refund', refunded: null };

function row({ id, store, state }: Order): string {
  const step = NEXT_STEP[state];
  const form = step
    ? `<form method="post" action="/orders/${id}/${step}"><button>${step}</button></form>`
    : '';
  return `<tr><td>${id}<td>${store}<td>${state}<td>${form}`;
}

/** The store's back office, newest order first. */
export function ordersPage(orders: Order[]): string {
  return `<!doctype html>
<html lang="en">
<title>Stand-in store</title>
<link rel="icon" href="data:,">
<style>body { font: 16px system-ui } td, th { padding: 4px 12px; text-align: left }</style>
<h1>Orders</h1>
<table><tr><th>Order<th>Store<th>State<th>Action${orders.map(row).reverse().join('')}</table>`;
}
