import { createSlice } from "@reduxjs/toolkit";

export const feedSlice = createSlice({ name: "feed", initialState: {}, reducers: {} });
